import {createContext, useContext, useRef, useState} from 'react';
import ConfirmDialog from '../components/common/ConfirmDialog';

const ConfirmContext = createContext(null);

/** Shows one request, and reports the answer once the dialog has closed. */
function PendingDialog({options, onClosed}) {
  const [answer, setAnswer] = useState(null);
  return (
    <ConfirmDialog
      {...options}
      isVisible={answer === null}
      onAnswer={isConfirmed => setAnswer(current => current ?? isConfirmed)}
      onHidden={() => onClosed(answer)}
    />
  );
}

export function ConfirmProvider({children}) {
  const [request, setRequest] = useState(null);
  const resolveRef = useRef(null);

  function confirm(options) {
    // A request made while a dialog is open, as by a double tap, is declined.
    if (resolveRef.current !== null) {
      return Promise.resolve(false);
    }
    setRequest(previous => ({id: (previous?.id ?? 0) + 1, options}));
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }

  // iOS dismisses a system sheet together with the dialog that it opened over, so the caller
  // continues only now.
  function handleClosed(isConfirmed) {
    resolveRef.current?.(isConfirmed);
    resolveRef.current = null;
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <PendingDialog
          key={request.id}
          options={request.options}
          onClosed={handleClosed}
        />
      )}
    </ConfirmContext>
  );
}

/**
 * Returns a function that shows a dialog and resolves with whether the user confirmed.
 * A null `cancelLabel` makes it a notice with one button.
 * @returns {(options: {title: string, message: string, confirmLabel: string, cancelLabel?: string | null, isDestructive?: boolean}) => Promise<boolean>}
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
