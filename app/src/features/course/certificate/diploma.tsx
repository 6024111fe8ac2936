import { type Ref, useState } from 'react';
import { type HostInstance, Text, View } from 'react-native';

import type { Certificate } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { faces } from '@/platform/fonts';
import { QrCode } from '@/ui/qr-code';
import { palettes } from '@/ui/tokens';

import { Flourish, Seal } from './ornaments';

// A certificate is a picture: the same in dark mode and at any text size, drawn on this width and scaled.
const designWidth = 360;
const colors = palettes.light;

/** Long names and titles shrink by their length, down to half. */
const fitted = (text: string, size: number, fits: number) =>
  size * Math.max(0.5, Math.min(1, Math.sqrt(fits / text.length)));

export function Diploma({ certificate, ref }: { certificate: Certificate; ref: Ref<HostInstance> }) {
  const { t, format } = useI18n();
  const [width, setWidth] = useState(0);
  const unit = width / designWidth;
  const { displayName, courseTitle, teamName, issuedAt, serial, verifyUrl } = certificate;

  const line = (text: string, face: keyof typeof faces, size: number, color: keyof typeof colors) => (
    <Text
      allowFontScaling={false}
      style={{
        ...faces[face],
        fontSize: size * unit,
        lineHeight: size * unit * (face === 'display' ? 1.2 : 1.6),
        color: colors[color],
        textAlign: 'center',
      }}
    >
      {text}
    </Text>
  );

  return (
    <View
      className="w-full max-w-[460px] self-center"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <View ref={ref} collapsable={false} style={{ backgroundColor: colors.accent, padding: 10 * unit }}>
          <View style={{ backgroundColor: colors.ground, padding: 6 * unit }}>
            <View
              style={{
                minHeight: 418 * unit,
                alignItems: 'center',
                justifyContent: 'space-between',
                gap: 8 * unit,
                padding: 16 * unit,
                borderWidth: unit,
                borderColor: colors['gold-bright'],
              }}
            >
              <View className="w-full items-center">
                <Seal size={68 * unit} />
                {line(t('certificate.heading'), 'display', 27, 'accent')}
                {line(teamName, 'medium', 11, 'gold')}
              </View>
              <View className="w-full items-center">
                {line(t('certificate.awardedTo'), 'regular', 11, 'muted')}
                {line(displayName, 'display', fitted(displayName, 42, 14), 'ink')}
                <Flourish width={170 * unit} />
                {line(t('certificate.forCourse'), 'regular', 11, 'muted')}
                {line(courseTitle, 'display', fitted(courseTitle, 24, 40), 'accent')}
              </View>
              <View className="w-full flex-row items-center justify-between">
                <View className="shrink items-start">
                  {line(format.date(issuedAt), 'medium', 12, 'ink')}
                  {line(t('certificate.scan'), 'regular', 9, 'muted')}
                  {line(isolate(serial), 'regular', 9, 'muted')}
                </View>
                <QrCode text={verifyUrl} size={76 * unit} />
              </View>
            </View>
          </View>
        </View>
      )}
    </View>
  );
}
