package money

import "strings"

// numberNames holds a language's names for the Indian numbering system.
type numberNames struct {
	belowHundred []string
	// scales names the values of scaleSizes.
	scales [len(scaleSizes)]string
}

var scaleSizes = [...]int64{10_000_000, 100_000, 1_000, 100}

var englishNames = numberNames{
	belowHundred: listEnglishNamesBelowHundred(),
	scales:       [...]string{"Crore", "Lakh", "Thousand", "Hundred"},
}

// Hindi names below one hundred follow no pattern, so each is listed, ten to a line.
var hindiNames = numberNames{
	belowHundred: strings.Fields(`
		शून्य एक दो तीन चार पाँच छह सात आठ नौ
		दस ग्यारह बारह तेरह चौदह पंद्रह सोलह सत्रह अठारह उन्नीस
		बीस इक्कीस बाईस तेईस चौबीस पच्चीस छब्बीस सत्ताईस अट्ठाईस उनतीस
		तीस इकतीस बत्तीस तैंतीस चौंतीस पैंतीस छत्तीस सैंतीस अड़तीस उनतालीस
		चालीस इकतालीस बयालीस तैंतालीस चौवालीस पैंतालीस छियालीस सैंतालीस अड़तालीस उनचास
		पचास इक्यावन बावन तिरपन चौवन पचपन छप्पन सत्तावन अट्ठावन उनसठ
		साठ इकसठ बासठ तिरसठ चौंसठ पैंसठ छियासठ सड़सठ अड़सठ उनहत्तर
		सत्तर इकहत्तर बहत्तर तिहत्तर चौहत्तर पचहत्तर छिहत्तर सतहत्तर अठहत्तर उन्यासी
		अस्सी इक्यासी बयासी तिरासी चौरासी पचासी छियासी सत्तासी अट्ठासी नवासी
		नब्बे इक्यानवे बानवे तिरानवे चौरानवे पचानवे छियानवे सत्तानवे अट्ठानवे निन्यानवे`),
	scales: [...]string{"करोड़", "लाख", "हज़ार", "सौ"},
}

// SpellEnglish returns amount, rounded to rupees, as written on a cheque: "Rupees One Lakh Five Only".
func SpellEnglish(amount int64) string {
	if amount < 0 {
		return "Minus " + SpellEnglish(-amount)
	}
	rupees := RoundHalfUp(amount) / Rupee
	if rupees == 1 {
		return "Rupee One Only"
	}
	return "Rupees " + englishNames.spellNumber(rupees) + " Only"
}

// SpellHindi returns amount, rounded to rupees, as written on a cheque: "एक लाख पाँच रुपये मात्र".
func SpellHindi(amount int64) string {
	if amount < 0 {
		return "ऋण " + SpellHindi(-amount)
	}
	rupees := RoundHalfUp(amount) / Rupee
	if rupees == 1 {
		return "एक रुपया मात्र"
	}
	return hindiNames.spellNumber(rupees) + " रुपये मात्र"
}

func (n numberNames) spellNumber(number int64) string {
	for index, size := range scaleSizes {
		if number < size {
			continue
		}
		words := n.spellNumber(number/size) + " " + n.scales[index]
		if remainder := number % size; remainder > 0 {
			words += " " + n.spellNumber(remainder)
		}
		return words
	}
	return n.belowHundred[number]
}

func listEnglishNamesBelowHundred() []string {
	names := strings.Fields(`Zero One Two Three Four Five Six Seven Eight Nine
		Ten Eleven Twelve Thirteen Fourteen Fifteen Sixteen Seventeen Eighteen Nineteen`)
	for tens := range strings.FieldsSeq("Twenty Thirty Forty Fifty Sixty Seventy Eighty Ninety") {
		names = append(names, tens)
		for _, units := range names[1:10] {
			names = append(names, tens+"-"+units)
		}
	}
	return names
}
