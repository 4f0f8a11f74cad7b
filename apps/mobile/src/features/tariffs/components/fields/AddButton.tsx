import { Button } from '@/shared/components/Button';

interface Props {
  label: string;
  onPress: () => void;
  /** For what few bills have. */
  quiet?: boolean;
}

export const AddButton = ({ quiet, ...button }: Props) => (
  <Button compact variant={quiet ? 'plain' : 'secondary'} icon="add" {...button} />
);
