import Captions from 'lucide-react-native/icons/captions';
import CaptionsOff from 'lucide-react-native/icons/captions-off';
import Gauge from 'lucide-react-native/icons/gauge';
import Maximize from 'lucide-react-native/icons/maximize';
import Signal from 'lucide-react-native/icons/signal';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { type Language, languageNames } from '@/locales';
import { IconButton } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { Icon, type IconType } from '@/ui/icon';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { type Preferences, useChangePreferences } from './preferences';

const speeds = [0.75, 1, 1.25, 1.5, 2];
const qualities = ['auto', 'small', 'large'] as const;

interface Props {
  preferences: Preferences;
  isSmall: boolean;
  languages: Language[];
  captionLanguage: Language | undefined;
  onFullScreen: () => void;
}

export function Toolbar({ preferences, isSmall, languages, captionLanguage, onFullScreen }: Props) {
  const { t } = useI18n();
  const change = useChangePreferences();
  const times = (speed: number) => t('video.speed.times', { speed });
  return (
    <View className="flex-row items-start">
      <View className="flex-1 flex-row flex-wrap">
        <Setting
          icon={Gauge}
          title={t('video.speed')}
          shown={times(preferences.speed)}
          options={speeds.map((speed) => ({ value: String(speed), label: times(speed) }))}
          value={String(preferences.speed)}
          onChange={(speed) => change({ speed: Number(speed) })}
        />
        <Setting
          icon={Signal}
          title={t('video.quality')}
          hint={t('video.quality.hint')}
          shown={isSmall ? '360p' : '720p'}
          options={qualities.map((value) => ({ value, label: t(`video.quality.${value}`) }))}
          value={preferences.quality}
          onChange={(quality) => change({ quality })}
        />
        {languages.length > 0 && (
          <Setting
            icon={captionLanguage ? Captions : CaptionsOff}
            title={t('video.captions')}
            shown={captionLanguage ? languageNames[captionLanguage] : t('video.captions.off')}
            options={[
              { value: 'off', label: t('video.captions.off') },
              ...languages.map((value) => ({ value, label: languageNames[value] })),
            ]}
            value={captionLanguage ?? 'off'}
            onChange={(captions) => change({ captions })}
          />
        )}
      </View>
      <IconButton icon={Maximize} label={t('video.fullScreen')} onPress={onFullScreen} />
    </View>
  );
}

interface SettingProps<Value> {
  icon: IconType;
  title: string;
  hint?: string;
  shown: string;
  options: { value: Value; label: string }[];
  value: string;
  onChange: (value: Value) => void;
}

function Setting<Value extends string>({ icon, title, hint, shown, options, value, onChange }: SettingProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function choose(chosen: Value) {
    onChange(chosen);
    setIsOpen(false);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${title}: ${shown}`}
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-row items-center gap-1.5 rounded-full px-2.5 hover:bg-sunken active:bg-line"
      >
        <Icon icon={icon} size={18} tone="muted" />
        <Text variant="small">{shown}</Text>
      </Pressable>
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Chips label={title} options={options} value={value} onChange={choose} />
        {hint && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )}
      </Sheet>
    </>
  );
}
