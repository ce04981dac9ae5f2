import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Member } from '../../../types';
import { Badge, SectionHeader, Text } from '../../ui';
import { describeSchedule } from '../task/taskText';
import { useOverdueCheck } from '../task/useOverdueCheck';
import { REWARD_IDEAS, TASK_IDEAS, type RewardIdea, type TaskIdea } from './catalog';
import { IdeaRow, type IdeaRowControl } from './IdeaRow';
import { describeLaterStart, getCatalogAge, getTaskIdeaValues, isSuitableForAge } from './ideas';

interface AgeProps {
  /** The ideas for this child's age come first. */
  child: Member | undefined;
  /** The family's current date. */
  today: string;
}

interface IdeaSectionsProps<Idea> extends AgeProps {
  ideas: Idea[];
  renderIdea: (idea: Idea) => ReactElement;
}

function IdeaSections<Idea extends TaskIdea | RewardIdea>(props: IdeaSectionsProps<Idea>): ReactElement {
  const { t } = useTranslation();
  const { ideas, child, today, renderIdea } = props;
  const age = getCatalogAge(child, today);

  if (!child || age === undefined) {
    return (
      <>
        {child && (
          <Text variant="caption" className="px-1">
            {t('ideas.noBirthYear', { name: child.displayName })}
          </Text>
        )}
        <View className="gap-2">{ideas.map(renderIdea)}</View>
      </>
    );
  }
  return (
    <>
      <SectionHeader size="small" title={t('ideas.suggested', { name: child.displayName })} />
      <View className="gap-2">{ideas.filter((idea) => isSuitableForAge(idea, age)).map(renderIdea)}</View>
      <SectionHeader size="small" title={t('ideas.otherAges')} />
      <View className="gap-2">{ideas.filter((idea) => !isSuitableForAge(idea, age)).map(renderIdea)}</View>
    </>
  );
}

interface IdeaListProps<Idea> extends AgeProps {
  getControl: (idea: Idea) => IdeaRowControl;
}

export function TaskIdeaList({ getControl, child, today }: IdeaListProps<TaskIdea>): ReactElement {
  const isOverdueOnCreation = useOverdueCheck();

  function renderIdea(idea: TaskIdea): ReactElement {
    const values = getTaskIdeaValues(idea);
    return (
      <IdeaRow key={idea.id} icon={idea.icon} title={values.title} stars={idea.stars} {...getControl(idea)}>
        <Text variant="caption">{describeSchedule({ ...values, startDate: today }, today)}</Text>
        {isOverdueOnCreation(values) && (
          <Badge tone="pending" icon="time-outline" label={describeLaterStart(values, today)} />
        )}
      </IdeaRow>
    );
  }

  return <IdeaSections ideas={TASK_IDEAS} child={child} today={today} renderIdea={renderIdea} />;
}

export function RewardIdeaList({ getControl, ...props }: IdeaListProps<RewardIdea>): ReactElement {
  const { t } = useTranslation();

  return (
    <IdeaSections
      {...props}
      ideas={REWARD_IDEAS}
      renderIdea={(idea) => (
        <IdeaRow
          key={idea.id}
          icon={idea.icon}
          title={t(`ideas.rewards.${idea.id}`)}
          stars={idea.cost}
          {...getControl(idea)}
        />
      )}
    />
  );
}
