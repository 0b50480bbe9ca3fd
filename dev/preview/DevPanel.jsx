import {useObservable} from '../../src/hooks/useObservable';
import {chooseFile} from './browserFileTransfer';
import {PREVIEW_OPTIONS} from './previewOptions';

function OptionField({label, values, value, onChange}) {
  return (
    <label>
      {label}
      {values ? (
        <select value={value} onChange={({target}) => onChange(target.value)}>
          {values.map(option => (
            <option key={option}>{option}</option>
          ))}
        </select>
      ) : (
        <input
          type="number"
          defaultValue={value}
          onChange={({target}) => onChange(Number(target.value))}
        />
      )}
    </label>
  );
}

/** @param {{preview: Awaited<ReturnType<typeof import('./createPreview').createPreview>>}} props */
export default function DevPanel({preview}) {
  const {services, input} = preview;
  const options = useObservable(preview.options);
  const isFallback = useObservable(input.isFallback);

  async function resetData(sampleData) {
    await preview.clearDatabase();
    location.search = new URLSearchParams({
      ...options,
      ...(sampleData && {sampleData}),
    });
  }

  async function openFileWithApp() {
    const file = await chooseFile();
    if (file) {
      services.picker.openFile(file);
    }
  }

  return (
    <aside className="panel">
      <h1>Dev panel</h1>
      {isFallback && (
        <p>
          No microphone is available, so a simulated singer is singing. Pick a
          song and press Record.
        </p>
      )}
      {Object.entries(PREVIEW_OPTIONS).map(([name, option]) => (
        <OptionField
          key={name}
          {...option}
          value={options[name]}
          onChange={value => preview.setOption(name, value)}
        />
      ))}
      {options.input === 'file' && (
        <label>
          WAV file
          <input
            type="file"
            accept="audio/*"
            onChange={({target}) => input.loadAudioFile(target.files[0])}
          />
        </label>
      )}
      {options.billing === 'pending' && (
        <button onClick={services.billing.approvePurchase}>
          Approve the pending purchase
        </button>
      )}
      <button onClick={() => services.audioSession.interrupt()}>
        Simulate a phone call
      </button>
      <button onClick={preview.cycleBackground}>
        Leave the app and return
      </button>
      <button onClick={openFileWithApp}>Open a file with Pitchline</button>
      <button onClick={() => resetData('typical')}>
        Replace data with samples
      </button>
      <button onClick={() => resetData('heavy')}>
        Replace data with a heavy user's
      </button>
      <button onClick={() => resetData()}>Erase all data</button>
    </aside>
  );
}
