import type { Box, Element } from './boxes';
import type { Fonts } from './fonts';
import type { TextStyle } from './styles';

import { CONTENT_WIDTH, GAP, PAGE, textStyles } from './styles';
import { createText, layOutLines } from './text';

interface BlockOptions {
  /** Dropped at the top of a page. */
  marginTop?: number;
  keepWithNext?: boolean;
  /** Drawn above the block when it is the first on its page, such as a table's header row. */
  continuationHeader?: Element;
}

/** A full-width part of the document that is never split across pages. */
type Block = Box & BlockOptions;

/** Content that may continue on the next page. */
export type Flow = (fonts: Fonts) => Block[];

interface PositionedBox {
  box: Box;
  top: number;
}

export function createBlock(element: Element, options: BlockOptions = {}): Flow {
  return (fonts) => [{ ...element(CONTENT_WIDTH, fonts), ...options }];
}

export function createParagraph(text: string, style: TextStyle = textStyles.body): Flow {
  return (fonts) =>
    layOutLines(text, style, { width: CONTENT_WIDTH, fonts }).map((line, index) => ({
      ...line,
      marginTop: index === 0 ? GAP.line : 0,
    }));
}

/** Returns nothing when `content` is empty. */
export function createSection(title: string, content: Flow[]): Flow[] {
  const heading = createText(title, textStyles.heading);
  return content.length === 0
    ? []
    : [createBlock(heading, { marginTop: GAP.section, keepWithNext: true }), ...content];
}

/** Returns the height of the block at `startIndex` and of the blocks that must stay with it. */
function measureGroupHeight(blocks: Block[], startIndex: number): number {
  const block = blocks[startIndex];
  if (!block) return 0;
  const followingHeight = block.keepWithNext ? measureGroupHeight(blocks, startIndex + 1) : 0;
  return (block.marginTop ?? 0) + block.height + followingHeight;
}

interface PaginationOptions {
  fonts: Fonts;
  /** Stays on page 1, below as much of `firstPageFlows` as fits. */
  firstPageFooter: Element;
}

/** `remainingFlows` start on page 2, after whatever part of `firstPageFlows` did not fit. */
export function paginateFlows(
  firstPageFlows: Flow[],
  remainingFlows: Flow[],
  { fonts, firstPageFooter }: PaginationOptions,
): PositionedBox[][] {
  const firstPageBlocks = firstPageFlows.flatMap((flow) => flow(fonts));
  const blocks = [...firstPageBlocks, ...remainingFlows.flatMap((flow) => flow(fonts))];
  const continuationNote = createText('Continued on page 2', {
    ...textStyles.caption,
    align: 'right',
  });
  const footerBox = firstPageFooter(CONTENT_WIDTH, fonts);

  let page: PositionedBox[] = [];
  const pages = [page];
  let top = PAGE.contentTop;

  function appendBox(box: Box, marginTop = 0): void {
    if (page.length > 0) top += marginTop;
    page.push({ box, top });
    top += box.height;
  }

  for (const [index, block] of blocks.entries()) {
    const isFirstPage = pages.length === 1;
    const bottom = PAGE.contentBottom - (isFirstPage ? footerBox.height + GAP.section : 0);
    const isOverflowing = top + measureGroupHeight(blocks, index) > bottom;
    if (isOverflowing || (isFirstPage && index === firstPageBlocks.length)) {
      if (isFirstPage && index < firstPageBlocks.length) {
        // The note fits in the margin above the footer.
        page.push({ box: continuationNote(CONTENT_WIDTH, fonts), top: top + GAP.line });
      }
      if (isFirstPage) appendBox(footerBox, GAP.section);
      page = [];
      pages.push(page);
      top = PAGE.contentTop;
      if (block.continuationHeader) appendBox(block.continuationHeader(CONTENT_WIDTH, fonts));
    }
    appendBox(block, block.marginTop);
  }
  return pages;
}
