import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useChildren } from '../../../hooks/useMe';
import { useToday } from '../../../hooks/useToday';
import type { Member } from '../../../types';
import { BottomSheet, TextButton } from '../../ui';
import { QueryView } from '../QueryView';
import type { RewardForm } from '../reward/rewardForm';
import type { TaskForm } from '../task/taskForm';
import type { RewardIdea, TaskIdea } from './catalog';
import { RewardIdeaList, TaskIdeaList } from './IdeaLists';
import { buildRewardIdeaInput, getTaskIdeaValues } from './ideas';

const FILL_OPTIONS = { shouldDirty: true, shouldValidate: true };
const TASK_FIELDS = ['title', 'icon', 'stars', 'dueTime', 'repeatDays', 'repeat', 'startsTomorrow'] as const;
const REWARD_FIELDS = ['title', 'icon', 'cost'] as const;

interface IdeasLinkProps<Idea> {
  List: (props: {
    child: Member | undefined;
    today: string;
    getControl: (idea: Idea) => { onPress: () => void };
  }) => ReactElement;
  /** The children that the form has selected. The first decides the suggestions. */
  childIds: string[];
  onSelect: (idea: Idea) => void;
}

function IdeasLink<Idea>({ List, childIds, onSelect }: IdeasLinkProps<Idea>): ReactElement {
  const { t } = useTranslation();
  const children = useChildren();
  const todayQuery = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const child = children.find(({ id }) => childIds.includes(id)) ?? children[0];

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectIdea(idea: Idea): void {
    setIsOpen(false);
    onSelect(idea);
  }

  return (
    <>
      <TextButton label={t('ideas.title')} onPress={openSheet} />
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('ideas.title')}>
        <QueryView query={todayQuery} size="compact">
          {({ date }) => (
            <List child={child} today={date} getControl={(idea) => ({ onPress: () => selectIdea(idea) })} />
          )}
        </QueryView>
      </BottomSheet>
    </>
  );
}

/** Fills the Task Editor from an idea, and keeps the fields that an idea does not have. */
export function TaskIdeasLink({ form }: { form: TaskForm }): ReactElement {
  const childIds = useWatch({ control: form.control, name: 'assigneeIds' });

  function fillForm(idea: TaskIdea): void {
    const values = getTaskIdeaValues(idea);
    TASK_FIELDS.forEach((name) => form.setValue(name, values[name], FILL_OPTIONS));
  }

  return <IdeasLink List={TaskIdeaList} childIds={childIds} onSelect={fillForm} />;
}

export function RewardIdeasLink({ form }: { form: RewardForm }): ReactElement {
  const childIds = useWatch({ control: form.control, name: 'childIds' });

  function fillForm(idea: RewardIdea): void {
    const values = { ...buildRewardIdeaInput(idea), icon: idea.icon };
    REWARD_FIELDS.forEach((name) => form.setValue(name, values[name], FILL_OPTIONS));
  }

  return <IdeasLink List={RewardIdeaList} childIds={childIds} onSelect={fillForm} />;
}
