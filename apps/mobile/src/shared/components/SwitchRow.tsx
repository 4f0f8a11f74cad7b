import { ListRow } from './ListRow';
import { Toggle, type ToggleProps } from './Toggle';

interface Props extends Omit<ToggleProps, 'label'> {
  title: string;
  subtitle?: string;
}

export function SwitchRow({ title, subtitle, ...toggle }: Props) {
  return <ListRow title={title} subtitle={subtitle} right={<Toggle label={title} {...toggle} />} />;
}
