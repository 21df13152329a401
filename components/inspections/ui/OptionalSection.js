import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SectionCard } from './SectionCard.js';

/** A section that is saved only while the form's flag `name` is set. */
export function OptionalSection({ section, name, onOpen, children }) {
  const { t } = useTranslation('inspections');
  const { value: isOpen, onChange } = useController({ name }).field;

  function toggleSection() {
    if (!isOpen) onOpen?.();
    onChange(!isOpen);
  }

  return (
    <SectionCard
      section={section}
      subtitle={t(isOpen ? 'form.leaveOut' : `${section}.prompt`)}
      actionIcon={isOpen ? 'minus-circle-outline' : 'plus-circle'}
      aria-expanded={isOpen}
      onPress={toggleSection}
    >
      {isOpen && children}
    </SectionCard>
  );
}
