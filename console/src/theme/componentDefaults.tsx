import type { MantineThemeComponents } from '@mantine/core';

import { ChevronDown, ChevronLeft, ChevronRight, Ellipsis, X } from 'lucide-react';

import classes from './components.module.css';

const ON_PRIMARY = 'var(--color-on-primary)';

/** Default props and class names of the Mantine components, by component name. */
export const componentDefaults: MantineThemeComponents = {
  ActionIcon: { defaultProps: { variant: 'subtle', size: 36 } },
  Anchor: { classNames: { root: classes.anchor } },
  // Without a variant, Button skips the theme's variantColorResolver.
  Button: {
    defaultProps: { variant: 'filled' },
    classNames: { root: classes.button, loader: classes.buttonLoader },
  },
  Checkbox: {
    defaultProps: { radius: 'sm', iconColor: ON_PRIMARY },
    classNames: { input: classes.checkbox },
  },
  CloseButton: { defaultProps: { icon: <X size={18} /> } },
  Combobox: { classNames: { option: classes.option } },
  Input: { classNames: { wrapper: classes.inputWrapper, input: classes.input } },
  InputWrapper: {
    defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
    classNames: { label: classes.label, description: classes.hint, error: classes.hint },
  },
  Menu: {
    defaultProps: { position: 'bottom-end', shadow: 'md', withInitialFocusPlaceholder: false },
    classNames: { item: classes.option },
  },
  Modal: {
    defaultProps: {
      centered: true,
      radius: 'lg',
      padding: 'xl',
      closeButtonProps: { 'aria-label': 'Close' },
    },
    classNames: {
      overlay: classes.overlay,
      content: classes.modal,
      header: classes.modalHeader,
      title: classes.modalTitle,
    },
  },
  Pagination: {
    defaultProps: { previousIcon: ChevronLeft, nextIcon: ChevronRight, dotsIcon: Ellipsis },
    classNames: { control: classes.pageControl },
  },
  Select: {
    defaultProps: {
      checkIconPosition: 'right',
      comboboxProps: { shadow: 'md' },
      rightSection: <ChevronDown size={16} />,
    },
  },
  Skeleton: { classNames: { root: classes.skeleton } },
  Switch: {
    defaultProps: { withThumbIndicator: false },
    classNames: { track: classes.switchTrack },
  },
  Tabs: { classNames: { list: classes.tabList, tab: classes.tab } },
};
