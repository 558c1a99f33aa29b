import {WebView as NativeWebView} from 'react-native-webview';
import {useTheme} from '../theme/use_theme';

// The library hands any origin outside this list to the system without asking.
const ALL_ORIGINS = ['*'];

/** Shows `html` with scripts disabled. It never navigates: a tapped link goes to `onOpenUrl`. */
export default function WebView({label, html, onOpenUrl}) {
  const {colors} = useTheme();

  function shouldStartLoad({url}) {
    const isDocument = url.startsWith('about:blank');
    if (!isDocument) {
      onOpenUrl?.(url);
    }
    return isDocument;
  }

  return (
    <NativeWebView
      aria-label={label}
      source={{html}}
      allowsLinkPreview={false}
      dataDetectorTypes="none"
      javaScriptEnabled={false}
      originWhitelist={ALL_ORIGINS}
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={shouldStartLoad}
      style={{backgroundColor: colors.background}}
    />
  );
}
