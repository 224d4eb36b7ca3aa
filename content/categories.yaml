- id: control-structures
  name: Control structures
  icon: git-branch
  order: 1
  description: Make decisions and repeat work.
- id: data-structures
  name: Data structures
  icon: layers
  order: 2
  description: Keep data in lists, tables, trees and graphs.
- id: strings
  name: String manipulation
  icon: type
  order: 3
  description: Slice, search, compare and encode text.
- id: sorting
  name: Sorting and searching
  icon: bar-chart
  order: 4
  description: Put values in order, then find them fast.
- id: recursion
  name: Recursion and functions
  icon: repeat
  order: 5
  description: Solve a big problem through smaller ones.
- id: files-and-arithmetic
  name: File handling and arithmetic
  icon: file-text
  order: 6
  description: Read and write files, and work with numbers.
