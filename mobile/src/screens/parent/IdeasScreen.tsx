import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { RewardIdeaList, TaskIdeaList } from '../../components/features/idea/IdeaLists';
import { useIdeaSelection } from '../../components/features/idea/useIdeaSelection';
import { ChildChips } from '../../components/features/member/ChildChips';
import { QueryView } from '../../components/features/QueryView';
import { Screen, ScreenHeader } from '../../components/layout';
import { Button, EmptyState, Notice, SegmentedControl, Text } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import { useChildren } from '../../hooks/useMe';
import { useToday } from '../../hooks/useToday';
import { i18n } from '../../i18n';
import type { ParentScreenProps } from '../../navigation/types';
import { createMissingIdeas, type IdeaInputs } from '../../services/ideas';
import { getErrorMessage } from '../../utils/errors';

const SECTIONS = ['tasks', 'rewards'] as const;

/** Returns "5 tasks and 3 rewards", or an empty string if `inputs` is empty. */
function describeInputs(inputs: IdeaInputs): string {
  const [tasks = '', rewards = ''] = SECTIONS.map((section) =>
    inputs[section].length > 0 ? i18n.t(`ideas.counts.${section}`, { count: inputs[section].length }) : '',
  );
  return tasks && rewards ? i18n.t('ideas.counts.both', { tasks, rewards }) : tasks || rewards;
}

export function IdeasScreen({ navigation, route }: ParentScreenProps<'Ideas'>): ReactElement {
  const { t } = useTranslation();
  const { section } = route.params;
  const children = useChildren();
  const [childId, setChildId] = useState(route.params.childId);
  const child = children.find(({ id }) => id === childId) ?? children[0];
  const todayQuery = useToday();
  const selection = useIdeaSelection();
  const closeWithToast = useCloseWithToast(describeInputs(selection.inputs) !== '');
  const creation = useApiMutation({
    mutationFn: createMissingIdeas,
    topics: ['tasks', 'instances', 'rewards'],
    onSuccess: (_result, inputs) => closeWithToast(t('ideas.added', { summary: describeInputs(inputs) })),
  });
  // Live updates mark each idea as added while the rest are still being sent.
  const summary = describeInputs(creation.isPending ? creation.variables : selection.inputs);

  function renderIdeas(today: string): ReactElement {
    if (section === 'rewards') {
      return (
        <RewardIdeaList
          child={child}
          today={today}
          getControl={(idea) => ({
            state: selection.getRewardState(idea),
            onPress: () => selection.toggleReward(idea),
          })}
        />
      );
    }
    if (!child) {
      const action = { label: t('parentHome.addChild'), onPress: () => navigation.navigate('AddChild') };
      return <EmptyState art="seedling" title={t('ideas.noChild')} action={action} />;
    }
    return (
      <TaskIdeaList
        child={child}
        today={today}
        getControl={(idea) => ({
          state: selection.getTaskState(idea, child.id),
          onPress: () => selection.toggleTask(idea, child.id),
        })}
      />
    );
  }

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title={t('ideas.title')} onClose={navigation.goBack} />}
      footer={
        todayQuery.data && (
          <>
            {creation.isError && summary !== '' && (
              <Notice tone="error" title={t('ideas.failed')} message={getErrorMessage(creation.error)} />
            )}
            <Button
              label={summary ? t('ideas.add', { summary }) : t('ideas.pick')}
              disabled={!summary}
              busy={creation.isPending}
              onPress={() => creation.mutate(selection.inputs)}
            />
          </>
        )
      }
    >
      <SegmentedControl
        label={t('ideas.title')}
        options={SECTIONS.map((value) => ({ value, label: t(`ideas.sections.${value}`) }))}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
      <ScrollView key={section} showsVerticalScrollIndicator={false} contentContainerClassName="grow gap-3 pb-2">
        {todayQuery.data && <ConnectionBanner message={t('parentHome.offlineForm')} />}
        {children.length > 1 && <ChildChips value={child?.id} onChange={setChildId} />}
        {children.length > 1 && section === 'rewards' && (
          <Text variant="caption" className="px-1">
            {t('ideas.rewardsForEveryone')}
          </Text>
        )}
        <QueryView query={todayQuery}>{({ date }) => renderIdeas(date)}</QueryView>
      </ScrollView>
    </Screen>
  );
}
