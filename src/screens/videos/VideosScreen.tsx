import { useState, type ReactNode } from 'react';
import { Page } from '../../components/Page';
import { useAppSelector } from '../../store/hooks';
import { selectAccount } from '../../store/selectors';
import type { TabScreenProps } from '../routes';
import { PlaylistSection } from './PlaylistSection';
import { SubjectTabs } from './SubjectTabs';
import { useIsOnline } from './useIsOnline';
import { usePlaylists } from './usePlaylists';
import { OfflineNotice } from './VideoNotice';

export default function VideosScreen({ navigation }: TabScreenProps<'Videos'>): ReactNode {
  const playlists = usePlaylists();
  const isOnline = useIsOnline();
  const isSignedIn = useAppSelector(selectAccount) !== null;
  const [chosenSubject, setChosenSubject] = useState<string | null>(null);
  const subjects = [...new Set(playlists.map(({ subject }) => subject))];
  // A refresh can remove the chosen subject.
  const selectedSubject = subjects.find((subject) => subject === chosenSubject) ?? null;

  return (
    <Page title="Videos" isTab>
      {!isOnline && <OfflineNotice />}
      <SubjectTabs subjects={subjects} selectedSubject={selectedSubject} onSelect={setChosenSubject} />
      {playlists
        .filter(({ subject }) => selectedSubject === null || subject === selectedSubject)
        .map((playlist) => (
          <PlaylistSection
            key={playlist.id}
            playlist={playlist}
            isOnline={isOnline}
            canLoadThumbnail={isSignedIn}
            onOpenVideo={(videoId) => navigation.navigate('VideoPlayer', { videoId })}
          />
        ))}
    </Page>
  );
}
