import { countUnmonitoredDays } from '@zafral/domain/alerts/alertCauses.js';
import enVocabulary from '@zafral/domain/vocabulary/en.js';
import esVocabulary from '@zafral/domain/vocabulary/es.js';

// A calendar date parses as midnight UTC.
const createDateFormat = (language) =>
  new Intl.DateTimeFormat(language, { day: 'numeric', month: 'long', timeZone: 'UTC' });

const MESSAGES_BY_LANGUAGE = {
  en: {
    vocabulary: enVocabulary,
    dateFormat: createDateFormat('en'),
    describeGap: (dayCount) => `No inspection for ${dayCount} days.`,
    describeTask: (title, date) => `“${title}” was due on ${date}.`,
  },
  es: {
    vocabulary: esVocabulary,
    dateFormat: createDateFormat('es'),
    describeGap: (dayCount) => `Lleva ${dayCount} días sin monitoreo.`,
    describeTask: (title, date) => `«${title}» venció el ${date}.`,
  },
};

/** Returns the `{title, body}` of an alert's push. `task` is given for an overdue task only. */
export function composePush({ kind, farm, plot, field, task }, { language, today }) {
  const { vocabulary, dateFormat, describeGap, describeTask } = MESSAGES_BY_LANGUAGE[language];
  const reason = task
    ? describeTask(task.title || vocabulary.taskType[task.type], dateFormat.format(new Date(task.dueDate)))
    : describeGap(countUnmonitoredDays(field, today));
  return { title: `${vocabulary.alertKind[kind]}: ${field.name}`, body: `${reason} ${plot.name} · ${farm.name}` };
}
