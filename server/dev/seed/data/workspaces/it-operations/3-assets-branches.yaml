assets:
  - inventoryNo: NW-0042
    name: Core switch
    type: Network
    manufacturer: Example Networks
    model: Core 24
    serial: C24-550918
    site: Warehouse
    contract: Network support
    status: in_use
    purchaseDay: -298
    purchasePrice: '3480.00'
    notes: Uplink on port 5. The rack key is at the gatehouse.
    documents:
      - asset-label.jpg
    age: 280d
  - inventoryNo: NW-0051
    name: Access point, aisle 4
    type: Network
    manufacturer: Example Networks
    model: Air 6
    serial: A6-7720341
    site: Warehouse
    contract: Network support
    status: in_use
    purchaseDay: -290
    purchasePrice: '219.00'
    age: 280d
  - inventoryNo: NW-0052
    name: Access point, loading bay
    type: Network
    manufacturer: Example Networks
    model: Air 6
    serial: A6-7720355
    site: Warehouse
    contract: Network support
    status: in_use
    purchaseDay: -290
    purchasePrice: '219.00'
    age: 280d
  - inventoryNo: SC-0301
    name: Hand scanner 1
    type: Scanner
    manufacturer: Example Logistics
    model: Scan 5
    serial: S5-0098112
    site: Warehouse
    contract: Scanner maintenance
    status: in_use
    purchaseDay: -200
    purchasePrice: '780.00'
    age: 190d
  - inventoryNo: SC-0302
    name: Hand scanner 2
    type: Scanner
    manufacturer: Example Logistics
    model: Scan 5
    serial: S5-0098113
    site: Warehouse
    contract: Scanner maintenance
    status: repair
    purchaseDay: -200
    purchasePrice: '780.00'
    age: 190d
  - inventoryNo: SC-0303
    name: Hand scanner 3
    type: Scanner
    manufacturer: Example Logistics
    model: Scan 5
    serial: S5-0098114
    site: Warehouse
    contract: Scanner maintenance
    status: in_stock
    purchaseDay: -200
    purchasePrice: '780.00'
    age: 190d
  - inventoryNo: PR-0011
    name: Label printer
    type: Printer
    manufacturer: Acme
    model: Label 4
    serial: LB4-660271
    site: Warehouse
    status: in_use
    purchaseDay: -480
    purchasePrice: '415.00'
    age: 400d
  - inventoryNo: UP-0002
    name: Warehouse UPS
    type: Power
    manufacturer: Example Power
    model: Guard 1500
    serial: GD15-20417
    site: Warehouse
    contract: Power service
    status: in_use
    purchaseDay: -680
    purchasePrice: '689.00'
    age: 400d
  - inventoryNo: UP-0001
    name: Server room UPS
    type: Power
    manufacturer: Example Power
    model: Guard 3000
    serial: GD30-10988
    site: HQ
    contract: Power service
    status: in_use
    purchaseDay: -680
    purchasePrice: '1560.00'
    age: 400d
  - inventoryNo: LT-0418
    name: Loan laptop 1
    type: Laptop
    manufacturer: Acme
    model: Book 14
    serial: BK14-90309
    site: North office
    contract: Laptop lease
    status: repair
    purchaseDay: -410
    purchasePrice: '1249.00'
    age: 400d
  - inventoryNo: LT-0419
    name: Loan laptop 2
    type: Laptop
    manufacturer: Acme
    model: Book 14
    serial: BK14-90310
    site: North office
    contract: Laptop lease
    status: in_stock
    purchaseDay: -410
    purchasePrice: '1249.00'
    age: 400d
  - inventoryNo: NW-0044
    name: North office router
    type: Network
    manufacturer: Example Networks
    model: Gate 100
    serial: G100-41266
    site: North office
    contract: Network support
    status: in_use
    purchaseDay: -295
    purchasePrice: '890.00'
    age: 280d
  - inventoryNo: PR-0012
    name: North office printer
    type: Printer
    manufacturer: Acme
    model: LaserPro 600
    serial: CN6100B47
    site: North office
    contract: Office print lease
    status: in_use
    purchaseDay: -150
    purchasePrice: '1190.00'
    age: 145d
  - inventoryNo: MO-0131
    name: Hot desk monitor 1
    type: Monitor
    manufacturer: Acme
    model: View 27
    serial: VW27-55014
    site: North office
    status: in_use
    purchaseDay: -350
    purchasePrice: '259.00'
    age: 340d
  - inventoryNo: MO-0132
    name: Hot desk monitor 2
    type: Monitor
    manufacturer: Acme
    model: View 27
    serial: VW27-55015
    site: North office
    status: in_use
    purchaseDay: -350
    purchasePrice: '259.00'
    age: 340d
  - inventoryNo: PH-0220
    name: On-call phone
    type: Phone
    manufacturer: Acme
    model: Pocket 9
    serial: PK9-102901
    site: North office
    contract: Mobile plan
    status: in_use
    purchaseDay: -120
    purchasePrice: '649.00'
    age: 115d
  - inventoryNo: LT-0430
    name: Training laptop 1
    type: Laptop
    manufacturer: Acme
    model: Book 13
    serial: BK13-71550
    site: South office
    contract: Laptop lease
    status: in_use
    purchaseDay: -380
    purchasePrice: '989.00'
    age: 370d
  - inventoryNo: LT-0431
    name: Training laptop 2
    type: Laptop
    manufacturer: Acme
    model: Book 13
    serial: BK13-71551
    site: South office
    contract: Laptop lease
    status: in_stock
    purchaseDay: -380
    purchasePrice: '989.00'
    age: 370d
  - inventoryNo: LT-0288
    name: Old reception laptop
    type: Laptop
    manufacturer: Acme
    model: Book 12
    serial: BK12-20418
    site: South office
    contract: Desktop lease
    status: retired
    purchaseDay: -1190
    purchasePrice: '870.00'
    notes: Disk wiped. Waiting for collection.
    age: 600d
  - inventoryNo: NW-0045
    name: South office router
    type: Network
    manufacturer: Example Networks
    model: Gate 100
    serial: G100-41270
    site: South office
    contract: Network support
    status: in_use
    purchaseDay: -295
    purchasePrice: '890.00'
    age: 280d
  - inventoryNo: PR-0013
    name: South office printer
    type: Printer
    manufacturer: Acme
    model: LaserPro 600
    serial: CN6100B53
    site: South office
    contract: Office print lease
    status: in_use
    purchaseDay: -150
    purchasePrice: '1190.00'
    age: 145d
  - inventoryNo: MO-0140
    name: Training room display
    type: Monitor
    manufacturer: Acme
    model: View 65
    serial: VW65-10377
    site: South office
    status: in_use
    purchaseDay: -260
    purchasePrice: '1140.00'
    age: 250d
