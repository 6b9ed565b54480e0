import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../components/Screen';
import { CurriculumBrowser } from '../curriculum/CurriculumBrowser';

export function ContentHubScreen() {
  const navigation = useNavigation();
  return (
    <Screen title="Content" subtitle="Videos and documents, by topic">
      <CurriculumBrowser onOpenTopic={(params) => navigation.navigate('TopicContent', params)} />
    </Screen>
  );
}
