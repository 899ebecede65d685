import type { ReactElement } from 'react';
import type { Preview } from './ImportPreview';

import { Button, List, Stack, Text } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { useMutation } from '@tanstack/react-query';
import { FileSpreadsheet } from 'lucide-react';

import { Avatar } from '~/components/atoms';
import { Card, Notice } from '~/components/molecules';
import { DownloadButton } from '~/components/organisms';
import { PageLayout } from '~/components/templates';
import { ApiError, getErrorMessage } from '~/data/apiError';
import { fetchRosterTemplate, importRoster } from '~/data/services/guards';

import classes from './import.module.css';
import { ImportPreview } from './ImportPreview';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

async function previewFile(chosenFile: File): Promise<Preview> {
  if (chosenFile.size > MAX_FILE_BYTES) {
    throw new ApiError('The file is over 10 MB. Split it and import each part.', null);
  }
  // The copy makes the import use the previewed bytes, even if the file is saved again meanwhile.
  const file = new File([await chosenFile.arrayBuffer()], chosenFile.name);
  return { file, result: await importRoster(file, { dryRun: true }) };
}

function ImportGuide(): ReactElement {
  return (
    <Card
      title="What the file needs"
      action={
        <DownloadButton size="xs" getFile={fetchRosterTemplate}>
          Download template
        </DownloadButton>
      }
    >
      <List spacing="xs" fz="0.875rem" c="dimmed" className={classes.guide}>
        <List.Item>
          These columns, in any order: <b>Full name</b> (or first and last name),{' '}
          <b>Employee number</b>, <b>License state</b>, <b>License number</b> and{' '}
          <b>License expiry</b>. Leave the last two empty for a pending license.
        </List.Item>
        <List.Item>
          Add <b>Last qualified</b> so that guards don’t start out overdue.{' '}
          <b>Requalification due</b>, <b>Hired</b> and <b>Firearm types</b> are optional too.
        </List.Item>
        <List.Item>Dates in US order, such as 3/31/2027. One row for each license.</List.Item>
        <List.Item>
          Guards are matched by employee number. An empty cell or a missing row erases nothing.
        </List.Item>
      </List>
    </Card>
  );
}

export default function RosterImportPage(): ReactElement {
  const preview = useMutation({ mutationFn: previewFile });

  return (
    <PageLayout
      title="Import a roster"
      subtitle="Nothing changes until you confirm the preview"
      backLink={{ to: '/guards', label: 'Guards' }}
    >
      {preview.data ? (
        <ImportPreview {...preview.data} onCancel={preview.reset} />
      ) : (
        <>
          {preview.isError && (
            <Notice tone="error" title={`${preview.variables.name} can’t be imported`}>
              {getErrorMessage(preview.error)}
            </Notice>
          )}
          <Dropzone
            className={classes.dropzone}
            multiple={false}
            loading={preview.isPending}
            inputProps={{ 'aria-label': 'Roster file' }}
            onDrop={([file]) => {
              if (file) preview.mutate(file);
            }}
          >
            <Stack align="center" gap="sm" ta="center">
              <Avatar icon={FileSpreadsheet} size={56} />
              <div>
                <Text size="lg" fw={600}>
                  Drop your roster here
                </Text>
                <Text fz="0.875rem" c="dimmed">
                  CSV or Excel (.xlsx), up to 10 MB and 50,000 rows
                </Text>
              </div>
              <Button component="span">Choose a file</Button>
            </Stack>
          </Dropzone>
          <ImportGuide />
        </>
      )}
    </PageLayout>
  );
}
