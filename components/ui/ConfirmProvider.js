import { normalizeSearchText } from '@zafral/domain/text.js';
import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';
import { TextField } from './TextField.js';
import { getOpenOverlayIds, TopLayer } from './TopLayer.js';

const ConfirmContext = createContext(null);

/** Returns `confirm({title, message, confirmLabel, cancelLabel, isDestructive, confirmationText})`, resolving to a boolean. */
export const useConfirm = () => useContext(ConfirmContext);

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  confirmationText,
  onAnswer,
}) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const canConfirm = !confirmationText || normalizeSearchText(typedText) === normalizeSearchText(confirmationText);
  return (
    <Sheet
      visible
      title={title}
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel ?? t(isDestructive ? 'actions.delete' : 'actions.confirm')}
            disabled={!canConfirm}
            onPress={() => onAnswer(true)}
          />
          <Button variant="ghost" label={cancelLabel ?? t('actions.cancel')} onPress={() => onAnswer(false)} />
        </>
      }
    >
      {message ? <Text>{message}</Text> : null}
      {confirmationText ? (
        <TextField
          label={t('confirm.typeToConfirm', { text: confirmationText })}
          value={typedText}
          onChange={setTypedText}
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={() => canConfirm && onAnswer(true)}
        />
      ) : null}
    </Sheet>
  );
}

export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);
  const confirm = useCallback(
    (options) => new Promise((resolve) => setRequest({ options, resolve, overlayIds: getOpenOverlayIds() })),
    [],
  );

  function answerRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  const renderDialog = (isHost) => isHost && request && <ConfirmDialog {...request.options} onAnswer={answerRequest} />;

  return (
    <ConfirmContext value={confirm}>
      <TopLayer overlayIds={request?.overlayIds} renderContent={renderDialog}>
        {children}
      </TopLayer>
    </ConfirmContext>
  );
}
