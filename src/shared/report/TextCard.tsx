import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { SectionHeader } from '../components/SectionHeader';

interface TextCardProps {
  title: string;
  text: string;
  variant?: 'body' | 'secondary';
}

/** Shows `text` in full, or nothing when it is blank. */
export function TextCard({ title, text, variant }: TextCardProps) {
  // iOS draws a very tall text view blank, so each paragraph gets its own.
  const paragraphs = text.split('\n').filter(line => line.trim() !== '');

  if (paragraphs.length === 0) {
    return null;
  }
  return (
    <Card>
      <SectionHeader title={title} />
      {paragraphs.map((paragraph, index) => (
        <AppText key={index} variant={variant} tone="onSurface">
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}
