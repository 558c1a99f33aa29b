const FRAME_STYLE = {border: 0, flex: 1, width: '100%'};

/** Shows `html` with scripts disabled. A tapped link goes to `onOpenUrl`. */
export default function WebView({label, html, onOpenUrl}) {
  function interceptLinks({target: frame}) {
    frame.contentDocument.addEventListener('click', event => {
      const link = event.target.closest('a[href]');
      if (link) {
        event.preventDefault();
        onOpenUrl?.(link.getAttribute('href'));
      }
    });
  }
  return (
    <iframe
      title={label}
      sandbox="allow-same-origin"
      srcDoc={html}
      style={FRAME_STYLE}
      onLoad={interceptLinks}
    />
  );
}
