import { Tabs, Text } from '@mantine/core';
import { LANGUAGES } from '@scooter/core';
import type { Terms } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { LANGUAGE_LABELS } from '../format/labels';

export function TermsText({ terms }: { terms: Terms }): ReactNode {
  return (
    <Tabs defaultValue="en">
      <Tabs.List aria-label="Language">
        {LANGUAGES.map((language) => (
          <Tabs.Tab key={language} value={language}>
            {LANGUAGE_LABELS[language]}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      {LANGUAGES.map((language) => (
        <Tabs.Panel key={language} value={language} pt="md">
          <Text
            lang={language}
            size="sm"
            maw="75ch"
            style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}
          >
            {terms.texts[language]}
          </Text>
        </Tabs.Panel>
      ))}
    </Tabs>
  );
}
