package audit

// KeepDifferences returns the change without the fields whose value stayed the same,
// and with Redacted in place of the values of sensitiveFields. Before and After must have the same keys.
func (c Change) KeepDifferences(sensitiveFields ...string) Change {
	before, after := Values{}, Values{}
	for field, value := range c.After {
		if c.Before[field] != value {
			before[field], after[field] = c.Before[field], value
		}
	}
	for _, field := range sensitiveFields {
		if _, hasChanged := after[field]; hasChanged {
			before[field], after[field] = Redacted, Redacted
		}
	}
	c.Before, c.After = before, after
	return c
}
