import { isProblem, Problem } from '@demilune/core/problems';
import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { Notice, ProblemNotice } from '@/shared/components/Notice';

/** The recipes that she has not yet saved or discarded, and how her last request went. */
export function FridgeRequests({ requests }) {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const drafts = requests.filter(({ answer }) => answer);
  const { status, problem, isActive } = requests.at(-1) ?? {};
  return (
    <>
      {drafts.length > 0 && (
        <ListCard>
          {drafts.map(({ id, answer }) => (
            <ListRow
              key={id}
              icon={Sparkles}
              color="friendly"
              title={answer.recipe.title}
              detail={t('draft.unsaved')}
              onPress={() => navigation.navigate('FridgeDraft', { requestId: id })}
            />
          ))}
        </ListCard>
      )}
      {!isActive && (
        // The usual words for an unreadable answer speak of a photo.
        <ProblemNotice
          problem={isProblem(problem, 'unreadable') ? new Problem('noRecipe') : problem}
        />
      )}
      {status === 'late' && <Notice icon={Hourglass} text={t('ai:late')} />}
    </>
  );
}
