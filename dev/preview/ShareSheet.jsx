import { useEffect, useRef, useState } from 'react';

/** Stands in for the system's share sheet: shows the report's real HTML, ready to print. */
export default function ShareSheet({ sharing }) {
  const [html, setHtml] = useState(null);
  const frameRef = useRef(null);
  useEffect(() => sharing.subscribe(setHtml), [sharing]);

  return (
    html && (
      <div className="shareSheet" role="dialog" aria-label="Share sheet">
        <div>
          <button onClick={() => frameRef.current.contentWindow.print()}>
            Print or save as PDF
          </button>
          <button onClick={() => setHtml(null)}>Close share sheet</button>
        </div>
        <iframe ref={frameRef} title="Report preview" srcDoc={html} />
      </div>
    )
  );
}
