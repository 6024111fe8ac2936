import { View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { deviceTimeZone } from '@/platform/locale';
import { Chips } from '@/ui/chips';
import { Field } from '@/ui/field';

const mostSuggestions = 6;

// Phones cannot list the zones, and so suggest their own alone.
const knownZones = 'supportedValuesOf' in Intl ? Intl.supportedValuesOf('timeZone') : [];

function suggestionsFor(typed: string) {
  const sought = typed.trim().toLowerCase().replaceAll(' ', '_');
  const matches = sought ? knownZones.filter((zone) => zone.toLowerCase().includes(sought)) : [];
  return [...new Set([...matches.slice(0, mostSuggestions), deviceTimeZone()])].filter((zone) => zone !== typed);
}

export function ZoneField(field: { value: string; error?: string; onChangeText: (value: string) => void }) {
  const { t } = useI18n();
  const options = suggestionsFor(field.value).map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }));
  return (
    <View className="gap-1">
      <Field
        label={t('setup.timeZone')}
        hint={t('identity.zone.hint')}
        autoCapitalize="none"
        autoCorrect={false}
        {...field}
        limit={undefined}
      />
      {options.length > 0 && (
        <Chips label={t('identity.zone.suggested')} options={options} value="" onChange={field.onChangeText} />
      )}
    </View>
  );
}
