#include "sheet_analysis.h"

#include "labels.h"

namespace rangeseal {

SheetAnalysis analyzeSheet(const ImageView& image, const RingModel& model, TargetType targetType) {
  SheetAnalysis analysis;
  auto& [sheet, print, background, evidence, labelAxis] = analysis;
  sheet = rectifySheet(image, model, targetType);
  print = mapPrint(sheet);
  background = estimateBackground(sheet, print);
  evidence = findEvidence(sheet, print, background);
  labelAxis = eraseLabels(sheet, print, background, evidence);
  return analysis;
}

}  // namespace rangeseal
