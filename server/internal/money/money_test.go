package money_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"kaamkaaj/internal/money"
)

const rupee = money.Rupee

func TestRoundHalfUpRoundsHalvesAwayFromZero(t *testing.T) {
	for amount, expected := range map[int64]int64{0: 0, 49: 0, 50: 100, 149: 100, 150: 200, -49: 0, -50: -100} {
		assert.Equal(t, expected, money.RoundHalfUp(amount), "amount %d", amount)
	}
}

func TestDivideHalfUpRoundsOnlyOnce(t *testing.T) {
	// 49.6 paise would become a rupee if it were first rounded to 50 paise.
	assert.Zero(t, money.DivideHalfUp(496, 10))
	assert.Equal(t, 16_839*rupee, money.DivideHalfUp(18_000*rupee*29, 31))
}

func TestApplyUpLeavesAnExactRupeeUnchanged(t *testing.T) {
	assert.Equal(t, 99*rupee, money.Rate(75).ApplyUp(13_200*rupee))
}

func TestApplyUpRoundsAnyFractionUp(t *testing.T) {
	assert.Equal(t, 101*rupee, money.Rate(75).ApplyUp(13_350*rupee))
}

func TestDivideSharesGivesSpareRupeesToTheLargestRemainders(t *testing.T) {
	shares, total := money.DivideShares([]int64{10_000 * rupee * 29, 5_000 * rupee * 29, 3_000 * rupee * 29}, 31)
	assert.Equal(t, []int64{9_355 * rupee, 4_677 * rupee, 2_807 * rupee}, shares)
	assert.Equal(t, 16_839*rupee, total)
}

func TestDivideSharesGivesNothingToAZeroAmount(t *testing.T) {
	shares, _ := money.DivideShares([]int64{0, 30, 30}, 1)
	assert.Equal(t, []int64{0, rupee, 0}, shares)
}

func TestSharesAreWholeRupeesThatAddUpToTheTotal(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		amounts := rapid.SliceOfN(rapid.Int64Range(0, 620*money.Crore), 1, 6).Draw(t, "amounts")
		shares, total := money.DivideShares(amounts, rapid.Int64Range(1, 62).Draw(t, "divisor"))
		var sum int64
		for _, share := range shares {
			assert.Zero(t, share%rupee)
			sum += share
		}
		assert.Equal(t, total, sum)
	})
}
