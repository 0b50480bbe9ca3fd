import {useState} from 'react';
import DevPanel from './DevPanel';

/** The app in a phone-sized frame, beside the dev panel. */
export default function Workbench() {
  const [preview, setPreview] = useState(null);

  function handleLoad({target: {contentWindow}}) {
    const readPreview = () => setPreview(contentWindow.preview);
    contentWindow.addEventListener('previewready', readPreview);
    readPreview();
  }

  return (
    <div className="workbench">
      <iframe
        className="phone"
        title="Pitchline"
        src={`${location.pathname}${location.search}`}
        allow="microphone; autoplay"
        onLoad={handleLoad}
      />
      {preview && <DevPanel preview={preview} />}
    </div>
  );
}
