import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { CREDITS_ARTICLE, PRIVACY_ARTICLE } from '../../data/articles';
import type { GrownUpsScreenProps } from '../routes';

const ARTICLES = { Privacy: PRIVACY_ARTICLE, Credits: CREDITS_ARTICLE };

export function ArticleScreen({ navigation, route }: GrownUpsScreenProps<keyof typeof ARTICLES>): ReactNode {
  const { title, sections } = ARTICLES[route.name];
  return (
    <Page title={title} onBack={navigation.goBack}>
      {sections.map(({ heading, paragraphs }) => (
        <Section key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Section>
      ))}
    </Page>
  );
}
