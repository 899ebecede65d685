#include "least_squares.h"

namespace rangeseal {
namespace {

constexpr double kRelativeDamping = 1e-4;
constexpr double kAbsoluteDamping = 1e-3;

}  // namespace

Homography getPoseChange(const std::vector<double>& step) {
  const auto get = [&](int index) { return static_cast<float>(step[index]); };
  return {{1 + get(2), get(3), get(0), get(4), 1 + get(5), get(1), get(6), get(7), 1}};
}

NormalEquations::NormalEquations(int parameterCount)
    : size_(parameterCount),
      matrix_(static_cast<std::size_t>(parameterCount) * parameterCount),
      vector_(parameterCount) {}

// Solves by Cholesky decomposition.
std::vector<double> NormalEquations::solveStep() const {
  std::vector<double> lower = matrix_;
  std::vector<double> step = vector_;
  const auto at = [&](int row, int column) -> double& { return lower[row * size_ + column]; };
  for (int row = 0; row < size_; ++row) {
    at(row, row) += kRelativeDamping * at(row, row) + kAbsoluteDamping;
    for (int column = 0; column <= row; ++column) {
      double sum = at(row, column);
      for (int index = 0; index < column; ++index) sum -= at(row, index) * at(column, index);
      at(row, column) =
          column < row ? sum / at(column, column) : std::sqrt(std::max(sum, kAbsoluteDamping));
    }
    for (int column = 0; column < row; ++column) step[row] -= at(row, column) * step[column];
    step[row] /= at(row, row);
  }
  for (int row = size_ - 1; row >= 0; --row) {
    for (int other = row + 1; other < size_; ++other) step[row] -= at(other, row) * step[other];
    step[row] /= at(row, row);
  }
  return step;
}

}  // namespace rangeseal
