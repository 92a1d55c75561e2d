import { useState, type SyntheticEvent } from 'react';

import type { RichTextProps } from '../../../src/services/views';

export default function PreviewRichText({ html, baseUrl, onLinkPress }: RichTextProps) {
  const [height, setHeight] = useState(0);

  const handleLoad = (event: SyntheticEvent<HTMLIFrameElement>) => {
    const content = event.currentTarget.contentDocument;
    if (!content) return;
    const { documentElement } = content;
    new ResizeObserver(() => setHeight(documentElement.offsetHeight)).observe(documentElement);
    content.addEventListener('click', (click) => {
      click.preventDefault();
      const link = (click.target as Element).closest('a');
      if (link?.href) onLinkPress(link.href);
    });
  };

  // The sandbox omits allow-scripts, and the policy blocks every host but the API.
  const policy = `default-src data: 'unsafe-inline' ${new URL(baseUrl).origin}`;
  return (
    <iframe
      data-testid="rich-text"
      sandbox="allow-same-origin"
      srcDoc={`<!doctype html><meta http-equiv="Content-Security-Policy" content="${policy}"><base href="${baseUrl}">${html}`}
      onLoad={handleLoad}
      style={{ width: '100%', height, border: 0 }}
    />
  );
}
