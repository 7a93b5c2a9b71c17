assets:
  - inventoryNo: PR-0007
    name: Floor 2 printer
    type: Printer
    manufacturer: Acme
    model: LaserPro 400
    serial: CN4821X77
    site: HQ
    contract: Lease-7
    status: repair
    purchaseDay: -668
    purchasePrice: '849.00'
    notes: Spare rollers are in the floor 2 cabinet.
    documents:
      - Invoice.pdf
      - Service manual.pdf
    age: 100d
  - inventoryNo: LT-0420
    name: Loan laptop 3
    type: Laptop
    manufacturer: Acme
    model: Book 14
    serial: BK14-90311
    site: HQ
    contract: Laptop lease
    status: in_use
    purchaseDay: -410
    purchasePrice: '1249.00'
    age: 101d
  - inventoryNo: LT-0421
    name: Loan laptop 4
    type: Laptop
    manufacturer: Acme
    model: Book 14
    serial: BK14-90312
    site: HQ
    contract: Laptop lease
    status: in_stock
    purchaseDay: -410
    purchasePrice: '1249.00'
    age: 102d
  - inventoryNo: MO-0113
    name: Reception display
    type: Monitor
    manufacturer: Acme
    model: View 43
    serial: VW43-20877
    site: HQ
    status: in_use
    purchaseDay: -540
    purchasePrice: '529.00'
    age: 103d
  - inventoryNo: PH-0212
    name: Sales phone 12
    type: Phone
    manufacturer: Acme
    model: Pocket 8
    serial: PK8-661204
    site: HQ
    contract: Mobile plan
    status: retired
    purchaseDay: -515
    purchasePrice: '599.00'
    notes: Lost on a train and wiped remotely.
    age: 104d
  - inventoryNo: SV-0003
    name: Storage server
    type: Server
    manufacturer: Acme
    model: Rack 2U
    serial: RK2-004419
    site: HQ
    contract: Server warranty
    status: in_use
    purchaseDay: -610
    purchasePrice: '8940.00'
    notes: Rack A, units 12 and 13.
    age: 105d
  - inventoryNo: NW-0040
    name: Switch, floor 1
    type: Network
    manufacturer: Example Networks
    model: Edge 48
    serial: E48-310552
    site: HQ
    contract: Network support
    status: in_use
    purchaseDay: -300
    purchasePrice: '1390.00'
    age: 106d
  - inventoryNo: NW-0041
    name: Switch, floor 2
    type: Network
    manufacturer: Example Networks
    model: Edge 48
    serial: E48-310560
    site: HQ
    contract: Network support
    status: in_use
    purchaseDay: -300
    purchasePrice: '1390.00'
    age: 130d
  - inventoryNo: NW-0030
    name: VPN gateway
    type: Network
    manufacturer: Example Networks
    model: Gate 200
    serial: G200-77120
    site: HQ
    contract: Network support
    status: in_use
    purchaseDay: -295
    purchasePrice: '2349.90'
    age: 140d
  - inventoryNo: SV-0001
    name: Directory server
    type: Server
    manufacturer: Acme
    model: Rack 1U
    serial: RK1-002871
    site: HQ
    contract: Server warranty
    status: in_use
    purchaseDay: -610
    purchasePrice: '4120.00'
    age: 150d
  - inventoryNo: SV-0002
    name: Backup server
    type: Server
    manufacturer: Acme
    model: Rack 2U
    serial: RK2-004420
    site: HQ
    contract: Server warranty
    status: in_use
    purchaseDay: -610
    purchasePrice: '7615.00'
    age: 150d
  - inventoryNo: PR-0005
    name: Floor 1 printer
    type: Printer
    manufacturer: Acme
    model: LaserPro 600
    serial: CN6100B12
    site: HQ
    contract: Office print lease
    status: in_use
    purchaseDay: -150
    purchasePrice: '1190.00'
    age: 145d
  - inventoryNo: PR-0009
    name: Design plotter
    type: Printer
    manufacturer: Acme
    model: Plot 36
    serial: PL36-11840
    site: HQ
    status: in_use
    purchaseDay: -820
    purchasePrice: '2780.00'
    age: 400d
  - inventoryNo: LT-0401
    name: Finance laptop 1
    type: Laptop
    manufacturer: Acme
    model: Book 14
    serial: BK14-88102
    site: HQ
    contract: Laptop lease
    status: in_use
    purchaseDay: -420
    purchasePrice: '1249.00'
    age: 400d
  - inventoryNo: LT-0402
    name: Finance laptop 2
    type: Laptop
    manufacturer: Acme
    model: Book 14
    serial: BK14-88103
    site: HQ
    contract: Laptop lease
    status: in_use
    purchaseDay: -420
    purchasePrice: '1249.00'
    age: 400d
  - inventoryNo: LT-0410
    name: Design workstation
    type: Laptop
    manufacturer: Acme
    model: Book Pro 16
    serial: BP16-40771
    site: HQ
    contract: Laptop lease
    status: in_use
    purchaseDay: -230
    purchasePrice: '2690.00'
    age: 220d
  - inventoryNo: MO-0120
    name: Meeting room display
    type: Monitor
    manufacturer: Acme
    model: View 65
    serial: VW65-10342
    site: HQ
    status: in_use
    purchaseDay: -260
    purchasePrice: '1140.00'
    age: 250d
  - inventoryNo: PH-0215
    name: Sales phone 15
    type: Phone
    manufacturer: Acme
    model: Pocket 9
    serial: PK9-102877
    site: HQ
    contract: Mobile plan
    status: in_use
    purchaseDay: -120
    purchasePrice: '649.00'
    age: 115d
