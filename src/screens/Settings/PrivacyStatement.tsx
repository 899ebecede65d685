import { Button, Column, Text } from '@/components/atoms';
import { Sheet } from '@/components/molecules';

const SECTIONS = [
  {
    title: 'What is collected',
    text: 'Your name, email and instructor certificate number. For each guard: name, employee number, license details, firearm, scores, photos and signatures.',
  },
  {
    title: 'Who sees it',
    text: 'Your company, on its own server. RangeSeal has no advertising or analytics, and never asks for your location. A photo is kept as the camera saved it, with any details that the camera added.',
  },
  {
    title: 'How long it is kept',
    text: 'Synced records leave this phone after 30 days, except the newest 20. Your company keeps records for its retention period, as state rules require.',
  },
  {
    title: 'Deleting it',
    text: 'You can request deletion of your account here. A guard asks the company’s admin.',
  },
];

export function PrivacyStatement({ onDismiss }: { onDismiss(): void }) {
  return (
    <Sheet onDismiss={onDismiss} title="Privacy statement">
      {SECTIONS.map(({ title, text }) => (
        <Column gap={2} key={title}>
          <Text variant="bodyStrong">{title}</Text>
          <Text color="textSecondary">{text}</Text>
        </Column>
      ))}
      <Button label="Done" onPress={onDismiss} variant="secondary" />
    </Sheet>
  );
}
