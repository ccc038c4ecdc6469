// Browser only: the hidden frame that holds a record while it is printed.
const FRAME_ID = "print-frame";

// Takes the last printed record out of the page.
export function removePrintFrame(): void {
  document.getElementById(FRAME_ID)?.remove();
}

// Loads a document into a new hidden frame, in place of the last one.
export function loadPrintFrame(html: string): Promise<HTMLIFrameElement> {
  removePrintFrame();
  const frame = document.createElement("iframe");
  frame.id = FRAME_ID;
  // Some browsers print nothing from a frame that has display: none.
  frame.style.cssText =
    "position:fixed;width:0;height:0;border:0;visibility:hidden";
  frame.setAttribute("aria-hidden", "true");
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}
