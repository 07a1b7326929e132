package httpapi

import "kaamkaaj/internal/attendance"

// AttendanceServices serve punches, days and corrections.
type AttendanceServices struct {
	Attendance *attendance.Service
}
