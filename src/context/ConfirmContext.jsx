import {createContext, useContext, useState} from 'react';
import ConfirmDialog from '../components/common/ConfirmDialog';

const ConfirmContext = createContext(null);

export function ConfirmProvider({children}) {
  const [request, setRequest] = useState(null);
  const [isVisible, setIsVisible] = useState(false);

  function confirm(options) {
    return new Promise(resolve => {
      setRequest({options, resolve});
      setIsVisible(true);
    });
  }

  function handleAnswer(isConfirmed) {
    setIsVisible(false);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <ConfirmDialog
          {...request.options}
          isVisible={isVisible}
          onAnswer={handleAnswer}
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
