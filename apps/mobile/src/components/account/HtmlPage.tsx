import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import { useTheme } from '../../hooks/useTheme';
import type { HtmlPageProps } from '../../types/ui';

export function HtmlPage({ title, html }: HtmlPageProps): ReactElement {
  const { colors } = useTheme();
  return (
    <WebView
      aria-label={title}
      source={{ html }}
      // Only the page itself is shown here. A link in it opens in the phone's browser.
      originWhitelist={['about:*']}
      javaScriptEnabled={false}
      style={{ backgroundColor: colors.ground }}
    />
  );
}
