name: Test Lab
age: 120d
firstTicketNo: 1
owner: Network Admin
administrators:
  - Demo Owner
  - Systems Admin
sites:
  - name: Lab
    code: LAB
    city: Cologne
ticketCategories:
  - Network
  - Software
assetTypes:
  - Laptop
  - Network
assets:
  - inventoryNo: LAB-001
    name: Test switch
    type: Network
    manufacturer: Example Networks
    model: Edge 24
    serial: E24-100233
    site: Lab
    status: in_use
    purchaseDay: -110
    purchasePrice: '740.00'
    age: 100d
  - inventoryNo: LAB-002
    name: Pilot laptop
    type: Laptop
    manufacturer: Acme
    model: Book 15
    serial: BK15-00017
    site: Lab
    status: in_use
    purchaseDay: -40
    purchasePrice: '1399.00'
    age: 35d
tickets:
  - title: Try the new switch firmware
    description: Check VLANs and link aggregation before the rollout.
    priority: normal
    site: Lab
    category: Network
    asset: LAB-001
    author: Network Admin
    assignee: Network Admin
    age: 12d
    steps:
      - age: 9d
        actor: Network Admin
        resolution: No faults in three days. Approved for the offices.
  - title: Pilot the next laptop image
    description: Test docks, printers and the VPN client.
    priority: normal
    site: Lab
    category: Software
    asset: LAB-002
    author: Systems Admin
    assignee: Systems Admin
    age: 3d
    steps:
      - age: 1d
        actor: Systems Admin
        comment: Docks and printers work.
  - title: Order spare patch cables
    description: Ten each of 1 m and 3 m.
    priority: low
    site: Lab
    category: Network
    author: Demo Owner
    age: 6h
