import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { Pressable, View } from 'react-native';

import { limits, type QuestionDraft } from '@/core/api';
import type { Bounds } from '@/core/api/validate';
import { useI18n } from '@/core/i18n';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { pressOnSpace } from '@/ui/space-key';
import { Text } from '@/ui/text';

import { blankQuestion, removeAt, removeOption, replaceAt, swapWithNext } from './quiz-edits';

const bounds = limits.QuestionDraft;

interface Shared {
  errorOf: (path: string, bounds?: Bounds) => string | undefined;
  readOnly: boolean;
}

interface QuizProps extends Shared {
  questions: QuestionDraft[];
  onChange: (questions: QuestionDraft[]) => void;
}

export function QuizEditor({ questions, onChange, errorOf, readOnly }: QuizProps) {
  const { t } = useI18n();

  async function remove({ prompt, options }: QuestionDraft, index: number) {
    const isBlank = !prompt && !options.some(Boolean);
    const question = { title: t('editor.question.remove'), message: prompt, action: t('common.delete'), danger: true };
    if (isBlank || (await confirm(question))) onChange(removeAt(questions, index));
  }

  return (
    <Card className="gap-3">
      <Text variant="heading">{t('editor.quiz')}</Text>
      <Text variant="small" tone="muted">
        {t('editor.quiz.hint')}
      </Text>
      {questions.map((question, index) => (
        <View
          key={index}
          role="group"
          aria-label={t('editor.question', { number: index + 1 })}
          className="gap-3 border-t border-line pt-3"
        >
          <QuestionFields
            number={index + 1}
            question={question}
            readOnly={readOnly}
            onChange={(next) => onChange(replaceAt(questions, index, next))}
            errorOf={(path, limit) => errorOf(`questions.${index}.${path}`, limit)}
          />
          <View className="flex-row flex-wrap items-center">
            <Button
              kind="ghost"
              icon={Plus}
              label={t('editor.option.add')}
              disabled={question.options.length >= bounds.options.max}
              onPress={() => onChange(replaceAt(questions, index, { ...question, options: [...question.options, ''] }))}
            />
            <View className="grow flex-row justify-end">
              <IconButton
                icon={ArrowUp}
                label={t('editor.moveUp')}
                disabled={index === 0}
                onPress={() => onChange(swapWithNext(questions, index - 1))}
              />
              <IconButton
                icon={ArrowDown}
                label={t('editor.moveDown')}
                disabled={index === questions.length - 1}
                onPress={() => onChange(swapWithNext(questions, index))}
              />
              <IconButton
                icon={Trash}
                label={t('editor.question.remove')}
                onPress={() => void remove(question, index)}
              />
            </View>
          </View>
        </View>
      ))}
      <Button
        kind="secondary"
        icon={Plus}
        label={t('editor.question.add')}
        disabled={questions.length >= limits.LessonEdit.questions.max}
        onPress={() => onChange([...questions, blankQuestion()])}
      />
    </Card>
  );
}

interface QuestionProps extends Shared {
  number: number;
  question: QuestionDraft;
  onChange: (question: QuestionDraft) => void;
}

function QuestionFields({ number, question, onChange, errorOf, readOnly }: QuestionProps) {
  const { t } = useI18n();
  const { prompt, options, correctIndex } = question;
  const markRight = (index: number) => onChange({ ...question, correctIndex: index });

  return (
    <>
      <Field
        label={t('editor.question', { number })}
        multiline
        rows={2}
        value={prompt}
        readOnly={readOnly}
        limit={bounds.prompt.max}
        error={errorOf('prompt', bounds.prompt)}
        onChangeText={(text) => onChange({ ...question, prompt: text })}
      />
      {options.map((option, index) => (
        <View key={index} className="flex-row items-start gap-1">
          <Pressable
            role="radio"
            aria-checked={index === correctIndex}
            aria-label={t('editor.option.correct', { number: index + 1 })}
            className="mt-7 h-11 w-11 items-center justify-center rounded-full active:bg-sunken"
            onPress={() => markRight(index)}
            {...pressOnSpace(() => markRight(index))}
          >
            <Icon
              icon={index === correctIndex ? CircleCheck : Circle}
              size={24}
              tone={index === correctIndex ? 'accent' : 'outline'}
            />
          </Pressable>
          <View className="flex-1">
            <Field
              label={t(index === correctIndex ? 'editor.option.correct' : 'editor.option', { number: index + 1 })}
              value={option}
              readOnly={readOnly}
              limit={bounds.options.items.max}
              error={errorOf(`options.${index}`, bounds.options.items)}
              onChangeText={(text) => onChange({ ...question, options: replaceAt(options, index, text) })}
            />
          </View>
          {options.length > bounds.options.min && (
            <View className="mt-7">
              <IconButton
                icon={X}
                label={t('editor.option.remove', { number: index + 1 })}
                onPress={() => onChange(removeOption(question, index))}
              />
            </View>
          )}
        </View>
      ))}
      {correctIndex < 0 && (
        <Text variant="small" tone={errorOf('correctIndex') ? 'danger' : 'muted'}>
          {t('editor.option.choose')}
        </Text>
      )}
    </>
  );
}
