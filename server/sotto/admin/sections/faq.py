from sotto.admin.section import Section

section = Section()
