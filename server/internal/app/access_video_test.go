package app_test

import "ttc/internal/apptest"

var captionFile = []byte("1\n00:00:01,000 --> 00:00:02,000\nBonjour\n")

var videoCalls = callTable{
	"getVideo": func(s scene) call {
		lesson := s.course().lesson
		s.Owner().AddVideo(lesson)
		return call{members, lesson, nil}
	},
	"getCaptions": func(s scene) call {
		path := s.captionsPath()
		s.Owner().Post("/staff"+path, captionFile).OK()
		return call{members, s.URL + path, nil}
	},
	"saveVideoPosition": func(s scene) call { return call{members, s.Owner().AddVideo(s.course().lesson), JSON{"seconds": 9}} },

	"getStaffVideo":     func(s scene) call { return call{staff, s.draft().lesson, nil} },
	"startVideoUpload":  func(s scene) call { return call{staff, s.draft().lesson, withID(JSON{"name": "a.mov", "size": 9})} },
	"cancelVideoUpload": func(s scene) call { return call{staff, s.draft().lesson, nil} },
	"removeVideo":       func(s scene) call { return call{staff, s.draft().lesson, nil} },
	"saveCaptions":      func(s scene) call { return call{staff, s.URL + "/staff" + s.captionsPath(), captionFile} },
	"removeCaptions":    func(s scene) call { return call{staff, s.URL + "/staff" + s.captionsPath(), nil} },

	// The link is the permission, and an offset is written once.
	"getVideoOffset": func(s scene) call { return call{anyone, s.Owner().StartVideo(s.draft().lesson, 9).UploadURL, nil} },
	"sendVideoBytes": func(s scene) call {
		link := s.Owner().StartVideo(s.draft().lesson, 9).UploadURL
		return call{outcome{ok, 409, 409, 409, 409, 409, 409, 409}, link, ownRequest(func(person *apptest.Client) *apptest.Response {
			return person.SendAt(link, 0, []byte{0})
		})}
	},
}

// ownRequest stands for a body when a call needs headers of its own.
type ownRequest func(person *apptest.Client) *apptest.Response

func (s scene) captionsPath() string { return "/lessons/" + s.course().lesson + "/captions/fr" }
