package app_test

var (
	newFolder   = withID(JSON{"name": "Folder"})
	newResource = withID(JSON{"kind": "text", "title": "Hello", "text": "Hello {name}"})
)

func (s scene) folder() string {
	return field(s.Owner().Post("/staff/folders", newFolder()), "id").(string)
}

func (s scene) resourceIn(folder string) any {
	return field(s.Owner().Post("/staff/folders/"+folder+"/resources", newResource()), "id")
}

var boardCalls = callTable{
	"listFolders":     func(scene) call { return call{expected: members} },
	"getFolder":       func(s scene) call { return call{members, s.folder(), nil} },
	"listResources":   func(s scene) call { return call{members, s.folder(), nil} },
	"searchResources": func(scene) call { return call{expected: members} },
	"getResource":     func(s scene) call { return call{members, s.resourceIn(s.folder()), nil} },
	"createFolder":    func(scene) call { return call{staff, nil, newFolder} },
	"renameFolder":    func(s scene) call { return call{staff, s.folder(), JSON{"name": "Other"}} },
	"deleteFolder":    func(s scene) call { return call{staff, s.folder(), nil} },
	"reorderFolders":  func(s scene) call { return call{staff, nil, JSON{"ids": []any{s.folder()}}} },
	"createResource":  func(s scene) call { return call{staff, s.folder(), newResource} },
	"editResource":    func(s scene) call { return call{staff, s.resourceIn(s.folder()), JSON{"title": "Other"}} },
	"deleteResource":  func(s scene) call { return call{staff, s.resourceIn(s.folder()), nil} },
	"reorderResources": func(s scene) call {
		folder := s.folder()
		return call{staff, folder, JSON{"ids": []any{s.resourceIn(folder)}}}
	},
}
