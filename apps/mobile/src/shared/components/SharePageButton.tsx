import { http } from '@/lib/http';
import { sharePage } from '@/lib/sharedFiles';
import { useWrite } from '../hooks/useWrite';
import { Button, type ButtonProps } from './Button';
import { FailureBanner } from './FailureBanner';

interface Props extends Pick<ButtonProps, 'label' | 'variant'> {
  /** The route that gives the HTML page. */
  url: string;
  params?: object;
  /** Without an extension. */
  fileName: string;
}

/** Hands a report of the server's to the share sheet. */
export function SharePageButton({ url, params, fileName, ...button }: Props) {
  const sharing = useWrite({
    mutationFn: async () => sharePage(fileName, (await http.get<string>(url, { params })).data),
  });
  return (
    <>
      <FailureBanner error={sharing.error} />
      <Button
        {...button}
        icon="share-outline"
        loading={sharing.isPending}
        onPress={sharing.mutate}
      />
    </>
  );
}
