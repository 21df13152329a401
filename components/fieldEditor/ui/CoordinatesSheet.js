import { formatCoordinates, parseCoordinateLines } from '@zafral/domain/input/parseCoordinatesInput.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField } from '../../ui/index.js';

/** Takes typed or pasted positions, starting from `selectedPosition` if there is one. Closing it keeps the text. */
export function CoordinatesSheet({ visible, selectedPosition, onSubmit, onClose }) {
  const { t } = useTranslation('map');
  const [typedText, setTypedText] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const text = typedText ?? (selectedPosition ? formatCoordinates(selectedPosition) : '');

  function handleChange(nextText) {
    setTypedText(nextText);
    setErrorMessage(null);
  }

  function submitText() {
    const { positions, error, lineNumber } = parseCoordinateLines(text);
    if (error) {
      setErrorMessage(t('boundary.coordinates.lineError', { lineNumber, message: t(`errors:${error}`) }));
      return;
    }
    onSubmit(positions);
    setTypedText(null);
    onClose();
  }

  const submitLabel = t(selectedPosition ? 'boundary.coordinates.move' : 'boundary.coordinates.add');
  return (
    <Sheet
      visible={visible}
      title={t('boundary.coordinates.title')}
      onClose={onClose}
      footer={<Button label={submitLabel} onPress={submitText} />}
    >
      <TextField
        multiline
        autoFocus
        autoCorrect={false}
        label={t('boundary.coordinates.label')}
        hint={t('boundary.coordinates.hint')}
        value={text}
        onChange={handleChange}
        error={errorMessage}
      />
    </Sheet>
  );
}
