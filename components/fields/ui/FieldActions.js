import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActionTiles } from '../../ui/index.js';

const FIELD_ACTIONS = [
  { labelKey: 'tasks:form.newTitle', icon: 'clipboard-plus-outline', getHref: ({ id }) => `/tasks/new?fieldId=${id}` },
  { labelKey: 'calendar:field.action', icon: 'calendar-month-outline', getHref: ({ id }) => `/fields/${id}/calendar` },
  { labelKey: 'yield:title', icon: 'scale', getHref: ({ id }) => `/fields/${id}/estimate` },
  {
    labelKey: 'harvest:delivery.add',
    icon: 'truck-plus-outline',
    getHref: ({ id }) => `/deliveries/new?fieldId=${id}`,
    isHidden: ({ summary }) => summary.openFronts.length === 0,
  },
];

/** The field's actions besides Inspect, as a row of tiles. */
export function FieldActions({ field }) {
  const { t } = useTranslation();
  const actions = FIELD_ACTIONS.filter(({ isHidden }) => !isHidden?.(field)).map(({ labelKey, icon, getHref }) => ({
    label: t(labelKey),
    icon,
    onPress: () => router.push(getHref(field)),
  }));
  return <ActionTiles actions={actions} />;
}
