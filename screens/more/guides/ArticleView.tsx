import { View } from 'react-native';
import type { Guide } from '../../../assets/guides/Guide';
import { useSettings } from '../../../contexts/settings';
import { ExpandableRow } from '../../../controls/ExpandableRow';
import { Notice } from '../../../controls/Notice';
import { Section } from '../../../controls/Section';
import { Text } from '../../../controls/Text';
import { buildGuideArticle } from '../../../model/guideArticle';
import {
  INSTRUMENT_KINDS,
  type InstrumentKind,
} from '../../../model/setupRanges';
import { BulletList } from './BulletList';
import { KIND_LABELS } from './kindLabels';
import { StepLinks } from './StepLinks';
import { StepView } from './StepView';

interface ArticleViewProps {
  guide: Guide;
  kind: InstrumentKind;
}

export function ArticleView({ guide, kind }: ArticleViewProps) {
  const article = buildGuideArticle(guide, kind, useSettings());
  const otherKinds = INSTRUMENT_KINDS.filter(otherKind => otherKind !== kind);
  return (
    <>
      <Text variant="caption" color="accent">
        {guide.duration} · {guide.frequency}
      </Text>
      <Text>{article.introduction}</Text>
      <Section title="You’ll need">
        <BulletList items={article.tools.map(tool => tool.name)} />
      </Section>
      <Section title="Before you start">
        {article.cautions.map(({ title, text }) => (
          <Notice key={title} type="warning" title={title} message={text} />
        ))}
        <Notice
          type="info"
          title={KIND_LABELS[kind]}
          message={article.differences[kind]}
        />
      </Section>
      <Section title="Steps">
        {article.steps.map((step, index) => (
          <StepView
            key={step.title}
            step={step}
            stepNumber={index + 1}
            kind={kind}
          />
        ))}
      </Section>
      <Section title="When to see a repairer">
        <BulletList items={article.repairSigns} />
        <StepLinks links={['symptoms']} />
      </Section>
      <Section title="On other instruments">
        <View>
          {otherKinds.map(otherKind => (
            <ExpandableRow key={otherKind} title={KIND_LABELS[otherKind]}>
              <Text>{article.differences[otherKind]}</Text>
            </ExpandableRow>
          ))}
        </View>
      </Section>
    </>
  );
}
