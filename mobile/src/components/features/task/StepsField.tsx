import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LIMITS } from '../../../utils/limits';
import { Card, IconButton, SectionHeader, Text, TextButton } from '../../ui';
import { FormTextField } from '../form';
import type { TaskForm } from './taskForm';

export function StepsField({ form }: { form: TaskForm }): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'steps' });
  const { max } = LIMITS.taskSteps;
  const isFull = fields.length >= max;

  function advanceFrom(index: number): void {
    if (index < fields.length - 1) form.setFocus(`steps.${index + 1}.text`);
    else if (!isFull && form.getValues(`steps.${index}.text`).trim() !== '') append({ text: '' });
  }

  return (
    <>
      <SectionHeader size="small" title={t('checklist.title')} />
      <Card className="gap-2">
        {fields.length === 0 && (
          <Text variant="caption" className="px-1 text-center">
            {t('checklist.editor.hint', { max })}
          </Text>
        )}
        {fields.map(({ id }, index) => (
          <View key={id} className="flex-row items-start gap-1">
            <FormTextField
              control={form.control}
              name={`steps.${index}.text`}
              label={t('checklist.editor.step', { number: index + 1 })}
              placeholder={t('checklist.editor.step', { number: index + 1 })}
              isLabelHidden
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => advanceFrom(index)}
              className="flex-1"
            />
            <IconButton
              variant="plain"
              icon="remove-circle-outline"
              color="muted"
              label={t('checklist.editor.remove', { number: index + 1 })}
              onPress={() => remove(index)}
              className="mt-[3px]"
            />
          </View>
        ))}
        {!isFull && <TextButton icon="add" label={t('checklist.editor.add')} onPress={() => append({ text: '' })} />}
      </Card>
    </>
  );
}
