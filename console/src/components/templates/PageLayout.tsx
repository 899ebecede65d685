import type { ReactElement, ReactNode } from 'react';

import { Group, Text, Title } from '@mantine/core';
import { ArrowLeft } from 'lucide-react';
import { Link } from 'react-router';

import { DocumentTitle } from '../atoms';
import { LivePill } from '../organisms';
import classes from './PageLayout.module.css';

interface PageLayoutProps {
  title: string;
  subtitle?: ReactNode;
  /** Pills shown beside the title. */
  status?: ReactNode;
  /** The list that a detail page belongs to. */
  backLink?: { to: string; label: string };
  actions?: ReactNode;
  children: ReactNode;
}

/** The page header, above a column of cards. */
export function PageLayout({
  title,
  subtitle,
  status,
  backLink,
  actions,
  children,
}: PageLayoutProps): ReactElement {
  return (
    <div className={classes.page}>
      <DocumentTitle title={title} />
      {backLink && (
        <Link to={backLink.to} className={classes.backLink}>
          <ArrowLeft size={16} />
          {backLink.label}
        </Link>
      )}
      <div className={classes.header}>
        <div className={classes.heading}>
          <div className={classes.titleRow}>
            <Title order={1}>{title}</Title>
            {status}
          </div>
          {subtitle && (
            <Text component="div" size="sm" c="dimmed">
              {subtitle}
            </Text>
          )}
        </div>
        <Group gap="xs">
          <span className={classes.livePill}>
            <LivePill />
          </span>
          {actions}
        </Group>
      </div>
      {children}
    </div>
  );
}
