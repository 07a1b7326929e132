package httpapi

type AttendanceServices struct{}
