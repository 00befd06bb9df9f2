import { useNavigation } from '@react-navigation/native';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useToast } from '../../../shared/ui';
import { shareReminder } from '../application/shareReminder';

/** The returned function shares a prepared message with the PDF, and reports its own errors. */
export function useReminder(documentId: string): () => Promise<void> {
  const dependencies = useDependencies();
  const navigation = useNavigation();
  const { showToast, showError } = useToast();

  return async function sendReminder() {
    try {
      if ((await shareReminder(dependencies, documentId)) === 'businessNameMissing') {
        showToast('Add your business name first, then go back and tap Remind.');
        navigation.navigate('DocumentPreview', { documentId });
      }
    } catch (error) {
      showError(error, "The reminder couldn't be shared. Please try again.");
    }
  };
}
