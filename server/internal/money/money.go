// Package money rounds, splits and formats amounts. Every amount is an int64 of paise and every
// rate is an integer, so no calculation uses floating point.
package money

import (
	"cmp"
	"slices"
)

// Units, in paise: 15_000 * money.Rupee is ₹15,000.
const (
	Rupee int64 = 100
	Lakh        = 100_000 * Rupee
	Crore       = 100 * Lakh
)

// Rate is a fraction in basis points: 1200 is 12% and 75 is 0.75%.
type Rate int64

// Percent is one per cent, and FullRate is 100%.
const (
	Percent  Rate = 100
	FullRate      = 100 * Percent
)

// ApplyHalfUp returns the rate's share of amount, rounded to the nearest rupee.
func (r Rate) ApplyHalfUp(amount int64) int64 {
	return DivideHalfUp(amount*int64(r), int64(FullRate))
}

// ApplyUp returns the rate's share of a non-negative amount, rounded up to a rupee.
func (r Rate) ApplyUp(amount int64) int64 {
	unit := int64(FullRate) * Rupee
	return (amount*int64(r) + unit - 1) / unit * Rupee
}

// ApplyExact returns the rate's share of amount, dropping only fractions of a paisa.
func (r Rate) ApplyExact(amount int64) int64 {
	return amount * int64(r) / int64(FullRate)
}

// RoundHalfUp rounds amount to the nearest rupee.
func RoundHalfUp(amount int64) int64 { return RoundToMultiple(amount, Rupee) }

// DivideHalfUp returns amount / divisor, rounded once to the nearest rupee. divisor must be positive.
func DivideHalfUp(amount, divisor int64) int64 {
	return RoundToMultiple(amount, divisor*Rupee) / divisor
}

// RoundToMultiple rounds amount to the nearest multiple of a positive unit. Halves round away from zero.
func RoundToMultiple(amount, unit int64) int64 {
	if amount < 0 {
		return -RoundToMultiple(-amount, unit)
	}
	return (amount + unit/2) / unit * unit
}

// DivideShares divides each non-negative amount by divisor and returns whole-rupee shares with their
// total. The total is the exact sum rounded once, half up. The shares add up to it: each is rounded
// down, and the spare rupees go to the largest remainders, the lower index first among equals.
func DivideShares(amounts []int64, divisor int64) (shares []int64, total int64) {
	unit := divisor * Rupee
	shares = make([]int64, len(amounts))
	indexes := make([]int, len(amounts))
	var amountSum, shareSum int64
	for index, amount := range amounts {
		shares[index], indexes[index] = amount/unit*Rupee, index
		amountSum += amount
		shareSum += shares[index]
	}
	total = DivideHalfUp(amountSum, divisor)

	slices.SortStableFunc(indexes, func(a, b int) int { return cmp.Compare(amounts[b]%unit, amounts[a]%unit) })
	for _, index := range indexes[:(total-shareSum)/Rupee] {
		shares[index] += Rupee
	}
	return shares, total
}
