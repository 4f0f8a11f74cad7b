import { useTranslation } from 'react-i18next';
import { OptionList, type OptionListProps } from './OptionList';
import { Sheet } from './Sheet';

interface Props<Value extends string> extends Omit<OptionListProps<Value>, 'searchLabel'> {
  visible: boolean;
  title: string;
  onClose: () => void;
}

/** A searchable list in a sheet, which closes when an option is picked. */
export function PickerSheet<Value extends string>({
  visible,
  title,
  onClose,
  onSelect,
  ...list
}: Props<Value>) {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={title} onClose={onClose} scroll={false}>
      <OptionList
        {...list}
        searchLabel={t('search')}
        onSelect={(value) => {
          onClose();
          onSelect(value);
        }}
      />
    </Sheet>
  );
}
