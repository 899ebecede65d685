import { useDocumentTitle } from '@mantine/hooks';

export function DocumentTitle({ title }: { title: string }): null {
  useDocumentTitle(`${title} · RangeSeal`);
  return null;
}
