import { getUnavailableReason } from '../../../common/graphic/content';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SkeletonBlocks } from '../../components/Skeleton';
import { YearPicker } from '../../components/YearButton';
import { useMemberProfile } from '../../hooks/useMemberProfile';
import { useRemoteConfig } from '../../hooks/useRemoteConfig';
import { createDraft } from '../../stores/draftStore';
import { showToast } from '../../stores/toastStore';
import { DraftEditor } from './DraftEditor';
import { useDraft } from './useDraft';

const UNAVAILABLE_TITLES = {
  year_in_progress: 'This year is in progress',
  not_a_member: 'Not a member in this year',
  total_not_published: 'No total published',
};

function UnavailableState({ profile }) {
  return (
    <EmptyState
      icon="images-outline"
      title={UNAVAILABLE_TITLES[getUnavailableReason(profile)]}
      message={`A graphic needs an annual total for ${profile.name} as an MP. Choose another year above.`}
    />
  );
}

/** Route params: `{ memberId, yearId }`, and `draftId` to open one saved draft. */
export function BuilderScreen({ route }) {
  const { draft, isSaved, saveDraft, openDraft } = useDraft(route.params);
  const profileQuery = useMemberProfile(draft.memberId, draft.yearId);
  const configQuery = useRemoteConfig();
  const profile = profileQuery.data;
  const config = configQuery.data;

  function startCopy(yearId) {
    const { layout, theme, categories, details, logo, memberId, memberName } = draft;
    const options = { layout, theme, categories, details, logo, memberName };
    const copy = { ...createDraft({ memberId, yearId }), ...options };
    openDraft(copy);
    if (!isSaved) return;
    saveDraft(copy);
    showToast(`Started a copy for ${yearId}. Your ${draft.yearId} draft is in Graphics.`);
  }

  function startNewDraft() {
    openDraft(createDraft(draft));
    showToast('Started a new draft. The last one is in Graphics.');
  }

  const yearPicker = (
    <YearPicker
      yearId={draft.yearId}
      description="A draft keeps its year. Another year starts a copy, without the claims."
      isYearOffered={({ id, hasAnnualTotals }) =>
        hasAnnualTotals && (profile?.memberYearIds.includes(id) ?? true)
      }
      onSelect={startCopy}
    />
  );

  return (
    <Screen title="Build graphic" hasBackButton action={yearPicker} query={profileQuery}>
      {profile && config && !getUnavailableReason(profile) ? (
        <DraftEditor
          // Another draft starts with its own scroll position and export state.
          key={draft.id}
          draft={draft}
          profile={profile}
          config={config}
          onChange={(changes) => saveDraft({ ...draft, memberName: profile.name, ...changes })}
          onStartNewDraft={isSaved ? startNewDraft : undefined}
        />
      ) : (
        <ScreenScrollView>
          <QueryState
            query={profile ? configQuery : profileQuery}
            skeleton={<SkeletonBlocks heights={[300, 28, 72, 28, 56]} />}
          >
            {() => <UnavailableState profile={profile} />}
          </QueryState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
