import type { ReactElement } from 'react';
import type { HtmlPageProps } from '../../types/ui';

export function HtmlPage({ title, html }: HtmlPageProps): ReactElement {
  return <iframe title={title} srcDoc={html} style={{ flex: 1, border: 0 }} />;
}
