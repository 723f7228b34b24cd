let frame: HTMLIFrameElement | undefined;

/** Prints from a frame that can run no script. It stays until the next, as some browsers read it late. */
export async function printPage(html: string): Promise<void> {
  frame?.remove();
  const next = (frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: 'Page to print' }));
  next.setAttribute('sandbox', 'allow-same-origin allow-modals');
  next.style.cssText = 'position:fixed;top:0;width:0;height:0;border:0;visibility:hidden';
  await new Promise((resolve) => {
    next.onload = resolve;
    document.body.append(next);
  });
  next.contentWindow?.print();
}
